import type { FirmInput } from '@ruisetu/domain/schemas/account';

export interface DemoAccount extends Pick<
  FirmInput,
  'firmName' | 'firmType' | 'state' | 'district' | 'gst'
> {
  label: string;
  phone: string;
}

/** The test logins. Every firm, number and GSTIN is made up. */
// prettier-ignore
export const DEMO_ACCOUNTS = {
  ginner: { label: 'Ginner', phone: '+919000000001', firmName: 'Demo Ginning & Pressing', firmType: 'ginner', state: 'gujarat', district: 'Rajkot', gst: '24AAAAA0001A1Z7' },
  mill: { label: 'Mill', phone: '+919000000002', firmName: 'Demo Spinning Mills', firmType: 'spinner', state: 'tamil-nadu', district: 'Coimbatore', gst: '33AAAAA0002A1Z7' },
  broker: { label: 'Broker', phone: '+919000000003', firmName: 'Demo Cotton Brokers', firmType: 'broker', state: 'maharashtra', district: 'Akola', gst: '27AAAAA0003A1ZZ' },
  admin: { label: 'Admin', phone: '+919000000004', firmName: 'Demo Operator', firmType: 'trader', state: 'maharashtra', district: 'Nagpur', gst: '27AAAAA0004A1ZY' },
  trader: { label: 'Trader', phone: '+919000000005', firmName: 'Demo Kapas Traders', firmType: 'trader', state: 'maharashtra', district: 'Yavatmal', gst: '27AAAAA0005A1ZX' },
  secondGinner: { label: 'Ginner 2', phone: '+919000000006', firmName: 'Demo Vidarbha Ginners', firmType: 'ginner', state: 'maharashtra', district: 'Wardha', gst: '27AAAAA0006A1ZW' },
  thirdGinner: { label: 'Ginner 3', phone: '+919000000007', firmName: 'Demo Deccan Cotton Industries', firmType: 'ginner', state: 'telangana', district: 'Adilabad', gst: '36AAAAA0007A1ZW' },
  secondMill: { label: 'Mill 2', phone: '+919000000008', firmName: 'Demo Yarn & Textiles', firmType: 'spinner', state: 'tamil-nadu', district: 'Tiruppur', gst: '33AAAAA0008A1Z1' },
  secondTrader: { label: 'Trader 2', phone: '+919000000009', firmName: 'Demo Narma Trading', firmType: 'trader', state: 'haryana', district: 'Sirsa', gst: '06AAAAA0009A1ZX' },
  applicant: { label: 'Pending', phone: '+919000000010', firmName: 'Demo New Ginning Factory', firmType: 'ginner', state: 'madhya-pradesh', district: 'Khargone', gst: '23AAAAA0010A1Z8' },
} satisfies Record<string, DemoAccount>;

export type DemoAccountName = keyof typeof DEMO_ACCOUNTS;
