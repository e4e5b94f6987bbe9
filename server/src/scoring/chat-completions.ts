import { z } from 'zod';
import { ModelServerError, postToModelServer, type ModelServerSettings } from './model-server.ts';

const DEFAULT_TIMEOUT_MS = 90_000;
const MAX_OUTPUT_TOKENS = 2048;

const ChatCompletion = z.object({
  choices: z.array(
    z.object({
      message: z.object({ content: z.string().nullish() }),
      finish_reason: z.string().nullish(),
    }),
  ),
});

export interface JsonCompletionRequest<Output> {
  /** Trusted instructions, sent as the system message. */
  instructions: string;
  /** Untrusted data, sent as JSON in the user message. */
  input: object;
  schemaName: string;
  schema: z.ZodType<Output>;
}

/** Requests a chat completion constrained to `request.schema`. Rejects with a ModelServerError. */
export async function requestJsonCompletion<Output>(
  settings: ModelServerSettings,
  request: JsonCompletionRequest<Output>,
): Promise<Output> {
  const jsonSchema = z.toJSONSchema(request.schema);
  // The vLLM and Ollama docs advise repeating the schema in the prompt.
  const schemaInstruction = `Reply with one JSON object in this schema: ${JSON.stringify(jsonSchema)}`;
  const responseBody = await postToModelServer(
    { ...settings, timeoutMs: settings.timeoutMs ?? DEFAULT_TIMEOUT_MS },
    '/chat/completions',
    {
      model: settings.model,
      messages: [
        { role: 'system', content: `${request.instructions}\n\n${schemaInstruction}` },
        { role: 'user', content: JSON.stringify(request.input) },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name: request.schemaName, strict: true, schema: jsonSchema },
      },
      temperature: 0,
      max_tokens: MAX_OUTPUT_TOKENS,
      stream: false,
    },
  );

  const output = request.schema.safeParse(parseMessageContent(responseBody));
  if (!output.success) {
    const paths = output.error.issues.map((issue) => issue.path.join('.')).join(', ');
    throw new ModelServerError(
      'malformed_response',
      `message.content does not match schema ${request.schemaName} at: ${paths}`,
    );
  }
  return output.data;
}

function parseMessageContent(responseBody: unknown): unknown {
  const choice = ChatCompletion.safeParse(responseBody).data?.choices[0];
  if (!choice) {
    throw new ModelServerError('malformed_response', 'response body has no choices[0].message');
  }
  if (choice.finish_reason === 'length') {
    throw new ModelServerError(
      'truncated_response',
      `finish_reason is "length" with max_tokens ${MAX_OUTPUT_TOKENS}`,
    );
  }
  try {
    return JSON.parse(choice.message.content ?? '');
  } catch {
    throw new ModelServerError('malformed_response', 'message.content is not valid JSON');
  }
}
