import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandBar } from '@/components/BrandBar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

function ErrorScreen({ onReset }: { onReset: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<BrandBar />}
      footer={<Button variant="primary" label={t('crash.restart')} onPress={onReset} />}
    >
      <EmptyState title={t('crash.title')} message={t('crash.message')} />
    </Screen>
  );
}

/** After a render error, offers to mount `children` again. The store is above it and stays as it is. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorScreen onReset={() => this.setState({ hasError: false })} />;
  }
}
