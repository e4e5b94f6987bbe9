import type { Request } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { findPrincipal, type Principal } from '../modules/accounts/principal.ts';
import type { Role } from '../modules/accounts/schemas.ts';
import { authenticateToken, type SessionPrincipal } from '../modules/accounts/sessions.ts';
import { authenticatePartner, type Partner } from '../modules/integration/partner-auth.ts';
import { ForbiddenError, UnauthorizedError } from './errors.ts';
import { SignedQuery, verifySignedPath } from './signed-path.ts';
import { parseInput } from './validation.ts';

export type CompanyPrincipal = SessionPrincipal & { companyId: string };

/** What each access rule passes to the handler as `user`. */
export interface PrincipalByAccess {
  public: undefined;
  /** A URL from `signPath`. */
  signed: Principal;
  partner: Partner;
  authenticated: SessionPrincipal;
  candidate: SessionPrincipal;
  /** An employer account, with or without a company. */
  employer: SessionPrincipal;
  companyMember: CompanyPrincipal;
  companyAdmin: CompanyPrincipal;
  expert: SessionPrincipal;
  operator: SessionPrincipal;
}
export type Access = keyof PrincipalByAccess;

type AccessRule<Result> = (dependencies: Dependencies, request: Request) => Promise<Result>;

const EMPLOYER_ROLES: Role[] = ['employer_admin', 'recruiter'];

const requireSession: AccessRule<SessionPrincipal> = async (dependencies, request) => {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const user = token && (await authenticateToken(dependencies, token));
  if (!user) throw new UnauthorizedError('bearer token is missing, expired or revoked');
  return user;
};

const requireSignature: AccessRule<Principal> = async (dependencies, request) => {
  const query = parseInput(SignedQuery, request.query, 'query');
  verifySignedPath(dependencies, request.path, query);
  const user = await findPrincipal(dependencies, query.viewer);
  if (!user || user.isCompanySuspended) {
    throw new ForbiddenError('link_expired', 'viewer no longer has access');
  }
  return user;
};

function createRoleRule(roles: Role[]): AccessRule<SessionPrincipal> {
  return async (dependencies, request) => {
    const user = await requireSession(dependencies, request);
    if (!roles.includes(user.role)) {
      throw new ForbiddenError('forbidden', `role ${user.role} is not one of ${roles.join(', ')}`);
    }
    return user;
  };
}

function createCompanyRule(roles: Role[]): AccessRule<CompanyPrincipal> {
  const requireRole = createRoleRule(roles);
  return async (dependencies, request) => {
    const user = await requireRole(dependencies, request);
    const { companyId } = user;
    if (companyId === null) throw new ForbiddenError('company_required', 'user has no company');
    if (user.isCompanySuspended) {
      throw new ForbiddenError('company_suspended', `company ${companyId} is suspended`);
    }
    return { ...user, companyId };
  };
}

export const ACCESS_RULES: { [Name in Access]: AccessRule<PrincipalByAccess[Name]> } = {
  public: () => Promise.resolve(undefined),
  signed: requireSignature,
  partner: (dependencies, request) =>
    authenticatePartner(dependencies, request.headers.authorization),
  authenticated: requireSession,
  candidate: createRoleRule(['candidate']),
  employer: createRoleRule(EMPLOYER_ROLES),
  companyMember: createCompanyRule(EMPLOYER_ROLES),
  companyAdmin: createCompanyRule(['employer_admin']),
  expert: createRoleRule(['expert']),
  operator: createRoleRule(['operator']),
};
