import { useServices } from '@/contexts/ServicesContext';
import {
  BUILT_IN_SOUNDS,
  DEFAULT_SOUNDS,
  findSound,
  type Sound,
} from '@/domain/sounds';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { orExplain } from '@/store/actions/commit';
import { importSound, removeSound } from '@/store/actions/settings';
import { ErrorLine } from '../common/Banner';
import { IconButton } from '../common/Button';
import { Inline } from '../common/Layout';
import { Group, Row, Section } from '../common/Section';
import { SelectRow } from './SelectRow';

const EVENTS = [
  {
    event: 'start',
    setting: 'soundStart',
    label: 'Break start',
    icon: 'play-circle',
    tone: 'comfort',
  },
  {
    event: 'warning',
    setting: 'soundWarning',
    label: 'Break warning',
    icon: 'watch',
    tone: 'meal',
  },
  {
    event: 'end',
    setting: 'soundEnd',
    label: 'Break end',
    icon: 'stop-circle',
    tone: 'overnight',
  },
] as const;

export function SoundSettings() {
  const dispatch = useAppDispatch();
  const { sounds } = useServices();
  const [settings, change] = useSettings();
  const imported = useAppSelector((state) => state.local.importedSounds);
  const importing = useAction();
  const options = [...BUILT_IN_SOUNDS, ...imported].map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const play = (sound: Sound, fallback = DEFAULT_SOUNDS.start) =>
    dispatch(orExplain(() => sounds.play(sound, fallback)));

  return (
    <Section title="Sounds">
      <Group>
        {EVENTS.map(({ event, setting, ...row }) => (
          <SelectRow
            key={event}
            testID={`sound-${event}`}
            {...row}
            value={findSound(settings[setting], imported, event).id}
            options={options}
            onChange={(id) => {
              void change({ [setting]: id });
              void play(findSound(id, imported, event), DEFAULT_SOUNDS[event]);
            }}
          />
        ))}
        {imported.map((sound) => (
          <Row
            key={sound.id}
            testID="imported-sound"
            icon="music"
            title={sound.name}
            detail={`${Math.ceil(sound.durationSec)} s, on this device`}
          >
            <Inline gap={0}>
              <IconButton
                icon="volume-2"
                label={`Play ${sound.name}`}
                onPress={() => play(sound)}
              />
              <IconButton
                testID="remove-sound"
                icon="trash-2"
                label={`Remove ${sound.name}`}
                onPress={() => dispatch(orExplain(removeSound(sound)))}
              />
            </Inline>
          </Row>
        ))}
        <Row
          testID="import-sound"
          icon="plus"
          title="Import a sound"
          detail="WAV, MP3 or M4A, under 30 s and 5 MB"
          onPress={() => importing.run(importSound())}
        />
      </Group>
      <ErrorLine testID="sound-error" text={importing.error} />
    </Section>
  );
}
