import { Component } from 'react';
import { t } from '../../i18n';
import { log, quoted } from '../../utils/log';
import NothingHere from './NothingHere';

// A class, because React has no hook for catching a render error.
class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    log.error(`A screen failed: ${quoted(error?.message)}`);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const action = { label: t('start_again'), run: () => this.setState({ crashed: false }) };
    return <NothingHere icon="alert-circle-outline" title={t('crash_title')} action={action} />;
  }
}

export default CrashBoundary;
