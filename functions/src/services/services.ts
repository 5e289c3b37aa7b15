import type { ChatService } from './chat';
import type { LabelRecognitionService } from './labelRecognition';
import type { ListParsingService } from './listParsing';
import type { MailService } from './mail';

/** The services that an entry point passes to `createFunctions`. */
export interface Services {
  mail: MailService;
  labelRecognition: LabelRecognitionService;
  listParsing: ListParsingService;
  chat: ChatService;
}
