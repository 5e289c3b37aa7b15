import { createServices } from '../../functions/src/createServices';
import { applyCallCeiling } from '../../functions/src/services/modelCallCeiling';
import type { Services } from '../../functions/src/services/services';
import { createRuleBasedChatService } from './ruleBasedChat';

export function createDevServices(): Services {
  const services = createServices();
  return process.env.MODEL_BASE_URL
    ? services
    : { ...services, chat: applyCallCeiling(createRuleBasedChatService()) };
}
