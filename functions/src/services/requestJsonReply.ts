import { z } from 'zod';
import { REASONING_END_TAG, type ChatRequest, type ChatService } from './chat';

interface JsonRequest<Schema> extends Omit<ChatRequest, 'jsonSchema'> {
  schemaName: string;
  schema: Schema;
}

/** Asks `chat` for JSON. Rejects if the model fails or its reply does not satisfy `schema`. */
export async function requestJsonReply<Schema extends z.ZodType>(
  chat: ChatService,
  { schemaName, schema, ...request }: JsonRequest<Schema>,
): Promise<z.output<Schema>> {
  const jsonSchema = { name: schemaName, schema: z.toJSONSchema(schema) };
  let reply = '';
  for await (const chunk of chat.streamReply({ ...request, jsonSchema })) {
    reply = chunk === REASONING_END_TAG ? '' : reply + chunk;
  }
  return schema.parse(JSON.parse(reply));
}
