import { Screen } from '../../components/common/Screen';
import { useRouteParams } from '../../navigation/useRouteParams';

export function AppUsageScreen() {
  return <Screen title={useRouteParams<'AppUsage'>().packageName} />;
}
