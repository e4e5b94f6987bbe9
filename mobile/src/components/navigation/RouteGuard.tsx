import { useFocusEffect, useUnstableGlobalHref } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { canAccessRoute, isOnboarded, useAccountStage } from '@/navigation/accountStage';
import { useSignInStore } from '@/stores/signIn';

interface RouteGuardProps {
  /** The route's path under app/, including its groups. */
  routeName: string;
  onDenied: () => void;
  children: ReactNode;
}

/** Renders a route only for the accounts that its group is for. */
export function RouteGuard({ routeName, onDenied, children }: RouteGuardProps): ReactNode {
  const stage = useAccountStage();
  const [stageAtMount] = useState(stage);
  if (canAccessRoute(routeName, stage)) return children;

  // A route that was open when the session ended is not a destination for the next user.
  const isDestination = stage === stageAtMount && !isOnboarded(stage);
  return <DeniedRoute isDestination={isDestination} onDenied={onDenied} />;
}

function DeniedRoute({
  isDestination,
  onDenied,
}: {
  isDestination: boolean;
  onDenied: () => void;
}) {
  const href = useUnstableGlobalHref();
  useFocusEffect(() => {
    if (isDestination && href !== '/') useSignInStore.setState({ pendingHref: href });
    onDenied();
  });
  return null;
}
