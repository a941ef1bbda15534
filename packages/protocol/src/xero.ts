import { day, id, requiredText, text } from '@stockbook/domain/model/fields';
import { recordSchema } from '@stockbook/domain/model/record';
import { type } from 'arktype';
import { route } from './route';

const accountCode = requiredText(10, 'Choose an account.');

export const xeroSettingsSchema = type({
  '+': 'delete',
  /** Whether a trade with no tax rate of its own leaves tax out, includes it, or carries none. */
  tax: type("'exclusive' | 'inclusive' | 'none'").configure({ message: 'Choose one.' }),
  /** Earlier records are taken to be in the books already. */
  sendFrom: day,
  sendOnBackup: 'boolean',
  /** These two serve each stock type that names none of its own. */
  salesAccount: accountCode,
  purchasesAccount: accountCode,
  feesAccount: accountCode,
  /** For the fees of one name, whatever its letter case. */
  'feeAccounts?': type({ name: requiredText(60), account: accountCode })
    .array()
    .atMostLength(200),
});

const organisationSchema = type({
  tenantId: 'string',
  name: 'string',
  /** The other farms that send their trades to it. */
  'usedBy?': 'string[]',
});

const accountSchema = type({
  code: 'string',
  name: 'string',
  kind: "'income' | 'expense' | 'other'",
});

const statusSchema = type({
  /** `off` is a server that has no Xero app. `choosing` waits for one of `organisations`. */
  state: "'off' | 'disconnected' | 'choosing' | 'connected' | 'expired'",
  'organisations?': organisationSchema.array(),
  'organisationName?': 'string',
  'tenantId?': 'string',
  /** Why the connection expired. */
  'problem?': 'string',
  /** Absent until the questions are answered. Nothing is sent before then. */
  'settings?': xeroSettingsSchema,
  'progress?': {
    /** Reconciled, and not yet asked for. */
    unsent: 'number',
    /** The same, but imported, and so sent only on request. */
    imported: 'number',
    /** The same, but dated before `sendFrom`. Neither counts those that the user has left out. */
    early: 'number',
    pending: 'number',
    failed: 'number',
    /** The latest of the failed records. */
    failures: recordSchema.array(),
    /** Sent, and since changed or deleted on either side, or sent to another organisation. */
    mismatched: 'number',
    /** The latest of the mismatched, and of each sort of unsent. */
    outstanding: type({ record: recordSchema, why: 'string' }).array(),
    /** When Xero was last asked what has changed there. Absent until it has been. */
    'checkedAt?': 'number',
    checking: 'boolean',
    /** How long until the server next tries. Absent when nothing is waiting. */
    'nextTryInMs?': 'number',
  },
});

export type XeroSettings = typeof xeroSettingsSchema.infer;
export type XeroOrganisation = typeof organisationSchema.infer;
export type XeroAccount = typeof accountSchema.infer;
export type XeroStatus = typeof statusSchema.infer;
export type XeroProgress = NonNullable<XeroStatus['progress']>;

const chartSchema = type({
  accounts: accountSchema.array(),
  proposed: { 'salesAccount?': 'string', 'purchasesAccount?': 'string', 'feesAccount?': 'string' },
  /** Those of the farm's latest trades. */
  feeNames: 'string[]',
});

export type XeroChart = typeof chartSchema.infer;

const sendRequestSchema = type({
  'includeImported?': 'boolean',
  /** Just this record, whatever its date or origin. One that Xero has is checked against it. */
  'recordId?': id,
  /** With `recordId`: update its draft, or send again one that these books no longer have. */
  'mend?': "'update' | 'again'",
});

export type XeroSendRequest = typeof sendRequestSchema.infer;

const ofFarm = { access: 'farm', query: type({ farmId: id }), reply: statusSchema } as const;

export const getXeroStatus = route({
  ...ofFarm,
  method: 'GET',
  path: '/xero/status',
  summary: "The farm's Xero connection, its settings and what is waiting",
  farmMayBeNew: true,
});

export const connectXero = route({
  ...ofFarm,
  method: 'POST',
  path: '/xero/connect',
  summary: "The address of Xero's consent page",
  needsSubscription: true,
  body: type({ returnUrl: text(500) }),
  reply: type({ url: 'string' }),
});

export const xeroCallback = route({
  method: 'GET',
  path: '/xero/callback',
  summary: 'Where Xero sends the browser, which goes on to the app',
  access: 'public',
  query: type({ 'state?': text(200), 'code?': text(2000), 'error?': text(200) }),
  reply: 'bytes',
});

export const finishConnectingXero = route({
  ...ofFarm,
  method: 'POST',
  path: '/xero/connect/finish',
  summary: 'Complete the connection, as the user who began it',
  body: type({ state: text(200), code: text(4000) }),
});

export const chooseXeroOrganisation = route({
  ...ofFarm,
  method: 'PUT',
  path: '/xero/organisation',
  summary: 'Choose among the organisations that consent gave',
  body: type({ tenantId: text(100) }),
});

export const getXeroAccounts = route({
  ...ofFarm,
  method: 'GET',
  path: '/xero/accounts',
  summary: "The organisation's chart of accounts, with proposed defaults",
  reply: chartSchema,
});

export const saveXeroSettings = route({
  ...ofFarm,
  method: 'PUT',
  path: '/xero/settings',
  summary: "Set the farm's tax treatment, start date and default accounts",
  body: xeroSettingsSchema,
});

export const sendToXero = route({
  ...ofFarm,
  method: 'POST',
  path: '/xero/send',
  summary: 'Queue the reconciled sales and purchases that Xero lacks',
  needsSubscription: true,
  body: sendRequestSchema,
});

export const checkXero = route({
  ...ofFarm,
  method: 'POST',
  path: '/xero/check',
  summary: 'Ask Xero what has been paid, changed or deleted there. This sends nothing',
  needsSubscription: true,
});

export const leaveOutOfXero = route({
  ...ofFarm,
  method: 'POST',
  path: '/xero/leave-out',
  summary: 'Say that one trade, or all the early or imported ones, need not be in Xero',
  body: type({ which: id.or("'early' | 'imported'") }),
});

export const disconnectXero = route({
  ...ofFarm,
  method: 'DELETE',
  path: '/xero/connection',
  summary: 'Disconnect this farm, and no other',
});
