import { EMPTY_RATINGS } from '@corklight/core/ratings';
import groupBy from 'lodash/groupBy';
import { readCatalog } from '../../catalog/loadCatalog';
import { createCatalogIndex } from '../../functions/src/catalog/catalogIndex';
import { createModelServerChatService } from '../../functions/src/services/modelServerChat';
import { getErrorMessage, runCommand } from '../runCommand';
import { EVALUATION_CASES } from './evaluationCases';
import { scoreCase, type RuleResult } from './scoreCase';

function printSummary(resultsByCase: RuleResult[][]): void {
  for (const [rule, results] of Object.entries(groupBy(resultsByCase.flat(), 'rule'))) {
    console.log(
      `${rule.padEnd(20)} ${results.filter(result => result.isPassed).length}/${results.length}`,
    );
  }
  const passedCases = resultsByCase.filter(results => results.every(result => result.isPassed));
  console.log(`${'questions passed'.padEnd(20)} ${passedCases.length}/${EVALUATION_CASES.length}`);
}

runCommand(async () => {
  const { MODEL_BASE_URL, MODEL_NAME } = process.env;
  if (!MODEL_BASE_URL || !MODEL_NAME) {
    throw new Error('Set MODEL_BASE_URL and MODEL_NAME to the model server to evaluate.');
  }
  const { wines } = readCatalog(['starter']);
  const catalog = createCatalogIndex(wines.map(wine => ({ ...wine, ...EMPTY_RATINGS })));
  const chat = createModelServerChatService();
  const resultsByCase: RuleResult[][] = [];
  for (const evaluationCase of EVALUATION_CASES) {
    const { question } = evaluationCase;
    try {
      const { text, results } = await scoreCase(chat, catalog, evaluationCase);
      const failedRules = results.filter(result => !result.isPassed).map(result => result.rule);
      console.log(
        failedRules.length === 0
          ? `pass   ${question}`
          : `FAIL   ${question} (${failedRules.join(', ')})\n       ${JSON.stringify(text)}`,
      );
      resultsByCase.push(results);
    } catch (error) {
      console.log(`ERROR  ${question} (${getErrorMessage(error)})`);
      process.exitCode = 1;
    }
  }
  console.log(`\nModel: ${MODEL_NAME}`);
  printSummary(resultsByCase);
});
