import type { z } from 'zod';

/** The name and payload schemas of a callable function, shared by the app and the server. */
export interface CallableContract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  request: Request;
  response: Response;
}

export function defineContract<Request extends z.ZodType, Response extends z.ZodType>(
  name: string,
  request: Request,
  response: Response,
): CallableContract<Request, Response> {
  return { name, request, response };
}
