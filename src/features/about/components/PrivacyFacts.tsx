import { Platform, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { RowGroup } from '@/components/common/RowGroup';
import { aboutStrings } from '@/strings/about';
import type { IconName } from '@/theme/icons';

export function PrivacyFacts() {
  const backupText =
    Platform.OS === 'android' ? aboutStrings.androidBackup : aboutStrings.iosBackup;
  return (
    <RowGroup>
      <Fact
        icon="private"
        title={aboutStrings.nothingCollectedTitle}
        text={aboutStrings.nothingCollected}
      />
      <Fact icon="widget" title={aboutStrings.storedTitle} text={aboutStrings.stored} />
      <Fact icon="backup" title={aboutStrings.systemBackupTitle} text={backupText} />
      <Fact icon="share" title={aboutStrings.sharingTitle} text={aboutStrings.sharing} />
    </RowGroup>
  );
}

function Fact({ icon, title, text }: { icon: IconName; title: string; text: string }) {
  return (
    <View accessible className="flex-row gap-3 py-3.5">
      <IconTile icon={icon} />
      <View className="flex-1">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="label" tone="muted">
          {text}
        </AppText>
      </View>
    </View>
  );
}
