import { Component } from 'react';
import { t } from '../../i18n';
import { log, quoted } from '../../utils/log';
import { waitAtMost } from '../../utils/timing';
import NothingHere from './NothingHere';

const CLEARING_WAIT_MS = 1000;

// A class, because React has no hook for catching a render error.
class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    log.error(`A screen failed: ${quoted(error?.message)}`);
  }

  // Stored data may be what crashed the app, but storage that hangs must not hold up the restart.
  startAgain = async () => {
    await waitAtMost(CLEARING_WAIT_MS, this.props.beforeStartingAgain());
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    const actions = [{ label: t('start_again'), onPress: this.startAgain }];
    return <NothingHere icon="alert-circle-outline" title={t('crash_title')} actions={actions} />;
  }
}

export default CrashBoundary;
