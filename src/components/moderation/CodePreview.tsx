import type { CodeColumn } from '@corklight/core/partnerCodes';
import { formatCount } from '@corklight/core/text';
import uniq from 'lodash/uniq';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card, Row } from '../common/Layout';
import { PillGroup } from '../common/PillGroup';

const MAX_PREVIEWED_CODES = 12;

interface CodePreviewProps {
  columns: CodeColumn[];
  column: CodeColumn;
  onSelect(label: string): void;
}

/** The codes that saving will add, and the choice of column for a pasted table. */
export function CodePreview({ columns, column, onSelect }: CodePreviewProps) {
  const codes = uniq(column.codes);
  const omittedCount = codes.length - MAX_PREVIEWED_CODES;
  return (
    <Card role="group" aria-label="Preview of the codes">
      <AppText variant="strong">Check the {formatCount(codes.length, 'code')} to add</AppText>
      {columns.length > 1 && (
        <PillGroup
          label="Column with the codes"
          options={columns.map(({ label }) => ({ label, value: label }))}
          value={column.label}
          onChange={onSelect}
        />
      )}
      <Row isWrapping>
        {codes.slice(0, MAX_PREVIEWED_CODES).map(code => (
          <Badge key={code} label={code} />
        ))}
      </Row>
      {omittedCount > 0 && (
        <AppText variant="small">
          And {omittedCount} more, ending with {codes.at(-1)}.
        </AppText>
      )}
    </Card>
  );
}
