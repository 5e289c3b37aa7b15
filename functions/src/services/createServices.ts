import { createModelServerChatService } from './modelServerChat';
import { createOcrLabelRecognitionService } from './ocrLabelRecognition';
import { createOcrListParsingService } from './ocrListParsing';
import type { Services } from './services';
import { createSmtpMailService } from './smtpMail';

/** Creates the production adapters. Each reads its settings and loads its libraries on first use. */
export function createServices(): Services {
  return {
    mail: createSmtpMailService(),
    labelRecognition: createOcrLabelRecognitionService(),
    listParsing: createOcrListParsingService(),
    chat: createModelServerChatService(),
  };
}
