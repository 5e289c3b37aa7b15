import { appendVintage } from '@corklight/core/vintage';
import type { WineSummary } from '@corklight/core/wine';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CompressedPhoto } from '../../../device/types';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { colors } from '../../../theme/colors';
import { radii } from '../../../theme/scales';
import { joinDetails } from '../../../utils/joinDetails';
import { WineBadgeRows } from '../../advice/WineBadgeRows';
import { AppText } from '../../common/AppText';
import { Icon, type IconName } from '../../common/Icon';
import { Column, Row } from '../../common/Layout';
import { getWineHeading } from '../../wine/wineHeading';
import { PhotoFrame } from '../PhotoThumbnail';

interface ResultHeadlineProps {
  photo: CompressedPhoto | null;
  /** Says how sure the result is. */
  status: { icon: IconName; text: string };
  title: string;
  detail: string;
  children?: ReactNode;
}

/** The member's own photo beside the name. A drawn bottle never stands in for it. */
export function ResultHeadline({ photo, status, title, detail, children }: ResultHeadlineProps) {
  const isNarrow = useIsNarrowWindow();
  useAnnouncement(joinDetails(status.text, title));
  const statusLine = (
    <Row gap="xs">
      <Icon name={status.icon} size={16} color="body" />
      <AppText variant="caption" color="body">
        {status.text}
      </AppText>
    </Row>
  );
  return (
    <Column gap="sm">
      {isNarrow && statusLine}
      <Row gap="lg">
        {photo && (
          <PhotoFrame photo={photo} style={[styles.photo, isNarrow && styles.smallPhoto]} />
        )}
        <Column isFlexible gap="sm">
          {!isNarrow && statusLine}
          <Column gap="xs">
            <AppText role="heading" variant={isNarrow ? 'heading' : 'title'} numberOfLines={5}>
              {title}
            </AppText>
            {detail !== '' && <AppText variant="small">{detail}</AppText>}
          </Column>
          {!isNarrow && children}
        </Column>
      </Row>
      {isNarrow && children}
    </Column>
  );
}

export function WineResultHeadline({
  wine,
  ...props
}: Pick<ResultHeadlineProps, 'photo' | 'status'> & { wine: WineSummary }) {
  const { title, subtitle } = getWineHeading(wine);
  return (
    <ResultHeadline {...props} title={appendVintage(title, wine)} detail={subtitle}>
      <WineBadgeRows wine={wine} />
    </ResultHeadline>
  );
}

const styles = StyleSheet.create({
  photo: {
    width: 126,
    height: 180,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  smallPhoto: { width: 76, height: 108 },
});
