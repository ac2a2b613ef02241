import './disableMetadataServer';

import { createFunctions } from '../../functions/createFunctions';
import { createOutboxSenders } from './outboxSenders';

module.exports = createFunctions(() => ({
  ...createOutboxSenders(Number(process.env.STAND_IN_PORT)),
  dailyCodeLimit: 10_000,
}));
