import { Button } from '@/components/common/Button';
import { StateCard } from '@/components/common/StateCard';
import type { CameraPermission } from '@/services/Camera';
import { useServices } from '@/services/useServices';
import { commonStrings } from '@/strings/common';
import { slotStrings } from '@/strings/decks';
import { cameraAccessStrings as strings } from '@/strings/scanner';

type CameraProblem = Exclude<CameraPermission, 'granted'> | 'unavailable';

const NOTICES = {
  undetermined: {
    icon: 'camera',
    title: strings.undeterminedTitle,
    message: strings.undeterminedMessage,
  },
  requestable: {
    icon: 'cameraOff',
    title: strings.deniedTitle,
    message: strings.requestableMessage,
  },
  blocked: { icon: 'cameraOff', title: strings.deniedTitle, message: strings.blockedMessage },
  unavailable: {
    icon: 'cameraOff',
    title: strings.unavailableTitle,
    message: strings.unavailableMessage,
  },
} as const;

interface CameraNoticeProps {
  problem: CameraProblem;
  onRequestPermission: () => void;
  onRetry: () => void;
  onImport: () => void;
}

/** Says why the camera is not running. Importing from the library is always offered. */
export function CameraNotice({
  problem,
  onRequestPermission,
  onRetry,
  onImport,
}: CameraNoticeProps) {
  const { camera } = useServices();
  return (
    <StateCard {...NOTICES[problem]}>
      {problem === 'undetermined' && (
        <Button label={commonStrings.continue} onPress={onRequestPermission} />
      )}
      {problem === 'requestable' && <Button label={strings.allow} onPress={onRequestPermission} />}
      {problem === 'unavailable' && <Button label={commonStrings.retry} onPress={onRetry} />}
      {(problem === 'requestable' || problem === 'blocked') && (
        <Button
          variant={problem === 'blocked' ? 'primary' : 'secondary'}
          icon="settings"
          label={strings.openSettings}
          onPress={camera.openSettings}
        />
      )}
      <Button variant="secondary" icon="image" label={slotStrings.import} onPress={onImport} />
    </StateCard>
  );
}
