import { Component } from 'react';
import { getT } from '../stores/settings';
import EmptyState from './base/EmptyState';

export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    const t = getT();
    const action = { label: t('common.retry'), onPress: () => this.setState({ crashed: false }) };
    return <EmptyState icon="warning-outline" title={t('crash.title')} message={t('crash.message')} action={action} />;
  }
}
