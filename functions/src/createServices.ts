import { applyCallCeiling } from './services/modelCallCeiling';
import { createModelServerChatService } from './services/modelServerChat';
import { createOcrLabelRecognitionService } from './bottle_scans/ocrLabelRecognition';
import { createOcrListParsingService } from './list_scans/ocrListParsing';
import type { Services } from './services/services';
import { createSmtpMailService } from './services/smtpMail';

/** Creates the production adapters. Each reads its settings and loads its libraries on first use. */
export function createServices(): Services {
  return {
    mail: createSmtpMailService(),
    labelRecognition: createOcrLabelRecognitionService(),
    listParsing: createOcrListParsingService(),
    chat: applyCallCeiling(createModelServerChatService()),
  };
}
