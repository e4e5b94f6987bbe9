import { accounts } from './domains/accounts';
import { applications } from './domains/applications';
import { chat } from './domains/chat';
import { courses } from './domains/courses';
import { general } from './domains/general';
import { integration } from './domains/integration';
import { interviews } from './domains/interviews';
import { openings } from './domains/openings';
import { operator } from './domains/operator';
import { orders } from './domains/orders';
import { points } from './domains/points';
import { pool } from './domains/pool';
import { reports } from './domains/reports';
import { resumes } from './domains/resumes';
import { services } from './domains/services';

const domains = [
  general,
  accounts,
  interviews,
  reports,
  openings,
  applications,
  pool,
  orders,
  chat,
  services,
  resumes,
  courses,
  points,
  integration,
  operator,
] as const;

type Domain = (typeof domains)[number];
type Intersection<Union> = (Union extends unknown ? (value: Union) => void : never) extends (
  value: infer Merged,
) => void
  ? Merged
  : never;
type Section = 'errors' | 'labels';
type MergedSection<Name extends Section> = Intersection<Domain['en'][Name]>;

function mergeSection<Name extends Section>(name: Name): Record<'en' | 'zh', MergedSection<Name>> {
  return {
    en: Object.assign({}, ...domains.map((domain) => domain.en[name])),
    zh: Object.assign({}, ...domains.map((domain) => domain.zh[name])),
  };
}

/** Text that the phone app and the console share: `errors.<code>` and `labels.<enum>.<value>`. */
export const sharedTranslations = {
  errors: mergeSection('errors'),
  labels: mergeSection('labels'),
};
