import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { UNIT_OPTIONS, UNITS, type UnitSetting } from '@/lib/format/units';
import { changePreferences } from '@/lib/store/settings';

const UNIT_SETTINGS = Object.keys(UNIT_OPTIONS) as UnitSetting[];

export function UnitsScreen() {
  const { t } = useTranslation('account');
  const { preferences } = useFormatter();
  return (
    <Screen overline={t('more.settings')} title={t('units.title')}>
      <ScreenScroll>
        <Card className="gap-4 p-3">
          {UNIT_SETTINGS.map((setting) => (
            <Field key={setting} label={t(`units.${setting}`)}>
              <SegmentedControl
                label={t(`units.${setting}`)}
                options={UNIT_OPTIONS[setting].map((value) => ({
                  value,
                  label: UNITS[value].symbol,
                }))}
                value={preferences[setting]}
                onChange={(value) => changePreferences({ [setting]: value })}
              />
            </Field>
          ))}
        </Card>
        <Text variant="small" color="textSecondary">
          {t('units.hint')}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
