import type { Exercise, TitleKey } from '../exercise';
import { buildPatternMusic, type Pattern } from '../pattern';
import * as arban from './arbanStudies';
import * as clarke from './clarkeStudies';
import * as melodic from './melodicStudies';
import * as valve from './valveStudies';

const defineEtude = (
  idSuffix: string,
  pattern: Pattern,
  key: TitleKey,
  number?: number,
): Exercise => ({
  id: `etude-${idSuffix}`,
  titleTemplate: { key, number },
  buildMusic: () => buildPatternMusic(pattern),
});

export const ETUDES = [
  defineEtude('chorale', melodic.CHORALE, 'chorale'),
  defineEtude('arban-1', arban.ARBAN_FIRST_STUDY, 'arbanStudy', 1),
  defineEtude('third-valve-1', valve.THIRD_VALVE_LOW_D, 'thirdValveStudy', 1),
  defineEtude('waltz', melodic.WALTZ, 'waltz'),
  defineEtude('lullaby', melodic.LULLABY, 'lullaby'),
  defineEtude('arban-2', arban.ARBAN_SYNCOPATION, 'arbanStudy', 2),
  defineEtude('march', melodic.MARCH, 'march'),
  defineEtude('clarke-1', clarke.CLARKE_CHROMATIC_TRITONES, 'clarkeStudy', 1),
  defineEtude('clarke-2', clarke.CLARKE_THREE_NOTE_GROUPS, 'clarkeStudy', 2),
  defineEtude('third-valve-2', valve.THIRD_VALVE_FLATS, 'thirdValveStudy', 2),
  defineEtude(
    'cross-fingering-1',
    valve.CROSS_FINGERING_FIRST_AND_SECOND,
    'crossFingeringStudy',
    1,
  ),
  defineEtude('minuet', melodic.MINUET, 'minuet'),
  defineEtude('arban-3', arban.ARBAN_INTERVALS, 'arbanStudy', 3),
  defineEtude('clarke-3', clarke.CLARKE_BROKEN_CHORDS, 'clarkeStudy', 3),
  defineEtude('siciliana', melodic.SICILIANA, 'siciliana'),
  defineEtude('arban-4', arban.ARBAN_DOTTED_RHYTHM, 'arbanStudy', 4),
  defineEtude('jig', melodic.JIG, 'jig'),
  defineEtude(
    'third-valve-3',
    valve.THIRD_VALVE_LOW_REGISTER,
    'thirdValveStudy',
    3,
  ),
  defineEtude(
    'cross-fingering-2',
    valve.CROSS_FINGERING_ALL_VALVES,
    'crossFingeringStudy',
    2,
  ),
  defineEtude('fanfare', melodic.FANFARE, 'fanfare'),
  defineEtude('ragtime', melodic.RAGTIME, 'ragtime'),
  defineEtude('clarke-4', clarke.CLARKE_TRILLS, 'clarkeStudy', 4),
  defineEtude('tarantella', melodic.TARANTELLA, 'tarantella'),
];
