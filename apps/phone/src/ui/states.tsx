import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type Action, Button } from './button';
import { EarTag } from './ear-tag';
import { errorMessage } from './error-message';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { type Status, STATUS_COLOURS, useColours } from './theme';
import type { PressHandler } from './use-press';

interface EmptyProps {
  icon?: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
  status?: Status;
}

export function Empty({
  icon = 'notebook-outline',
  title,
  message,
  action,
  status = 'good',
}: EmptyProps): ReactElement {
  const { text, ground } = STATUS_COLOURS[status];
  return (
    <View style={styles.state}>
      <EarTag size={88} colour={ground}>
        <Icon name={icon} colour={text} size={36} />
      </EarTag>
      <Text variant="heading" align="center" style={styles.spaced}>
        {title}
      </Text>
      {message ? (
        <Text colour="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" {...action} style={styles.spaced} />}
    </View>
  );
}

/** Most reads finish sooner than this, and a spinner that only flashes looks like a fault. */
const SPINNER_DELAY_MS = 200;

export function Loading({ label = 'Loading' }: { label?: string }): ReactElement {
  const colours = useColours();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={[styles.state, !slow && styles.unseen]}>
      <ActivityIndicator aria-label={label} size="large" color={colours.green} />
      <Text variant="detail" align="center">
        {label}
      </Text>
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?: PressHandler;
}

export function ErrorState({
  error,
  title = 'That could not be shown',
  onRetry,
}: ErrorStateProps): ReactElement {
  const action = onRetry && { label: 'Try again', onPress: onRetry };
  return (
    <Empty
      status="error"
      icon="alert-circle-outline"
      title={title}
      message={errorMessage(error)}
      action={action}
    />
  );
}

interface LoadedProps<Result> {
  query: UseQueryResult<Result>;
  children: (result: Result) => ReactNode;
}

/** A query's result, or else its loading or error state. */
export function Loaded<Result>({ query, children }: LoadedProps<Result>): ReactNode {
  if (query.isError) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return query.isPending ? <Loading /> : children(query.data);
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  spaced: { marginTop: 8 },
  message: { maxWidth: 340 },
  unseen: { opacity: 0 },
});
