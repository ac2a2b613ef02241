import type { Dependencies } from './action';
import { createFunctions } from './createFunctions';
import { createGatewaySender } from './senders/gatewaySender';
import { createMailSender } from './senders/mailSender';
import { parseSettings, SECRET_NAMES } from './settings';

function createDependencies(): Dependencies {
  const settings = parseSettings(process.env);
  const token = settings.GATEWAY_TOKEN;
  return {
    sendSms: createGatewaySender({ url: settings.SMS_GATEWAY_URL, token }),
    sendWhatsApp: createGatewaySender({ url: settings.WHATSAPP_GATEWAY_URL, token }),
    sendMail: createMailSender({
      url: settings.SMTP_URL,
      from: settings.MAIL_FROM,
      to: settings.OPERATOR_EMAIL,
    }),
    dailyCodeLimit: settings.DAILY_CODE_LIMIT,
  };
}

// The function names come from the contract, so they cannot be static ES module exports.
module.exports = createFunctions(createDependencies, SECRET_NAMES);
