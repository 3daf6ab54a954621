import { UnreachableError } from '@pegbar/sync';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { errorMessage } from '@/ui/error-message';
import { CircleAlert, CloudOff } from '@/ui/icons';
import { Notice } from '@/ui/notice';
import { PageSection } from '@/ui/page';
import { ErrorState, LoadingState } from '@/ui/states';
import { colors } from '@/ui/tokens';
import type { Resource } from './resource';

interface ResourceViewProps<Value> {
  resource: Resource<Value>;
  loadingLabel: string;
  children: (value: Value) => ReactNode;
}

/** A list's loading, offline and error states, around the list itself. */
export function ResourceView<Value>({ resource, loadingLabel, children }: ResourceViewProps<Value>) {
  const { value, error, retry } = resource;
  if (value === undefined) {
    return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState label={loadingLabel} />;
  }
  const offline = error instanceof UnreachableError;
  return (
    <>
      {error && (
        <PageSection>
          <Notice
            icon={offline ? CloudOff : CircleAlert}
            tint={colors.danger}
            message={offline ? 'No connection. This is what this device last saw.' : errorMessage(error)}
          >
            <Button label="Try again" kind="quiet" onPress={retry} />
          </Notice>
        </PageSection>
      )}
      {children(value)}
    </>
  );
}
