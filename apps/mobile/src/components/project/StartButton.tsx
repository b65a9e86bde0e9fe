import { useNavigation } from '@react-navigation/native';
import { PillButton } from '@/components/shared/PillButton';
import { useText } from '@/i18n/useText';

export function StartButton(place: { projectId: string; propertyId?: string | null }) {
  const t = useText();
  const navigation = useNavigation();
  return (
    <PillButton
      icon="map-pin"
      label={t('project.start')}
      onPress={() => navigation.navigate('LocationCheck', place)}
    />
  );
}
