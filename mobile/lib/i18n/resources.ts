import account from './en/account.json'
import auth from './en/auth.json'
import calendar from './en/calendar.json'
import codes from './en/codes.json'
import common from './en/common.json'
import editor from './en/editor.json'
import entries from './en/entries.json'
import notifications from './en/notifications.json'
import receipts from './en/receipts.json'
import rules from './en/rules.json'
import security from './en/security.json'
import settings from './en/settings.json'
import sync from './en/sync.json'
import timers from './en/timers.json'
import today from './en/today.json'

export const ENGLISH_RESOURCES = {
  account,
  auth,
  calendar,
  codes,
  common,
  editor,
  entries,
  notifications,
  receipts,
  rules,
  security,
  settings,
  sync,
  timers,
  today,
}
