// The app and the functions import single modules, such as `@ruisetu/domain/money`, so that the
// app's first screen loads neither zod nor masking. This file serves every other caller.
export { findMarket } from './catalogues/markets';
export { findVariety } from './catalogues/varieties';
export { CONTRACT } from './contract';
export { DomainError } from './errors';
export { locales } from './locales';
export { maskContacts } from './masking/maskContacts';
export { formatRupees } from './money';
export { parseAmount, parseGstin, parseMobile } from './typedInput';
export { inspectVideo } from './video/inspectVideo';
