import { z } from 'zod';

/** Stored in Secret Manager. The runtime exposes each as an environment variable. */
export const SECRET_NAMES = ['GATEWAY_TOKEN', 'SMTP_URL'];

const settingsSchema = z.object({
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }),
  WHATSAPP_GATEWAY_URL: z.url({ protocol: /^https?$/ }),
  GATEWAY_TOKEN: z.string().min(1),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  OPERATOR_EMAIL: z.email(),
  DAILY_CODE_LIMIT: z.coerce.number().int().positive(),
});
export type Settings = z.output<typeof settingsSchema>;

/** Throws an error that names every missing or invalid setting, and never its value. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  const names = result.error.issues.map((issue) => issue.path.join('.'));
  throw new Error(`Missing or invalid settings: ${names.join(', ')}. See functions/.env.example.`);
}
