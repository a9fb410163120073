import { useIsFocused } from 'expo-router';
import Locate from 'lucide-react-native/icons/locate';
import { useEffect, useState, type ReactElement } from 'react';
import { GroupedRow } from '@/components/ui/grouped-row';
import { useServices } from '@/hooks/use-app-context';
import type { LocationPermission } from '@/services/location';

const PERMISSION_LABELS: Record<LocationPermission, string> = {
  undetermined: '未設定',
  granted: '使用中のみ許可',
  denied: '許可しない',
};

/** Shows the permission and never prompts for it. */
export function LocationPermissionRow(): ReactElement {
  const { location, lifecycle, links } = useServices();
  const isFocused = useIsFocused();
  const [permission, setPermission] = useState<LocationPermission>();

  // The permission changes on a map screen or in system settings, while this row stays mounted.
  useEffect(() => {
    if (!isFocused) return undefined;
    const readPermission = (): void => void location.getPermission().then(setPermission);
    readPermission();
    return lifecycle.subscribe(readPermission);
  }, [location, lifecycle, isFocused]);

  // iOS lists the permission in system settings only after the first prompt.
  const isDecided = permission === 'granted' || permission === 'denied';
  return (
    <GroupedRow
      title="位置情報"
      icon={Locate}
      value={permission && PERMISSION_LABELS[permission]}
      onPress={isDecided ? () => void links.openSystemSettings() : undefined}
    />
  );
}
