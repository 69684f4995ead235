import {
  computeAudioLayout,
  encodeAudioProgram,
  getFileSampleCount,
  getRunEndMs,
  type AudioProgram,
} from '@/domain/synthesis/audioProgram';
import type { AudioPlayer } from '@/types/audioOutput';
import type { Services } from '@/types/services';

import { monitorPlayer, type PlayerOutcome } from './monitorPlayer';
import { createPlaybackRun, type PlaybackRun } from './playbackRun';
import { writeWavFile, type WavWrite } from './writeWavFile';

/** Consecutive swipes render once. */
const RENDER_DEBOUNCE_MS = 300;
/** A shorter wait never shows as `preparing`. */
const PREPARING_DELAY_MS = 500;
const PROGRESS_INTERVAL_MS = 200;

export type PlaybackEndReason = PlayerOutcome | 'backgrounded';

export type PlaybackState =
  | { status: 'stopped' }
  | { status: 'starting' }
  | { status: 'preparing'; progress: number }
  | { status: 'playing'; run: PlaybackRun };

type PlaybackProgram = AudioProgram & {
  /** Renders the file before `start` is called. */
  preload: boolean;
  /** Leaves the iOS audio category as the microphone capture set it. */
  duringRecording: boolean;
};

type PlaybackServices = Pick<Services, 'audioOutput' | 'clock' | 'keepAwake'>;

/** One call of `startRun`. It is superseded once it is no longer `activeRequest`. */
type RunRequest = { player?: AudioPlayer; cancelTimers?: () => void };

/** Owns the audio file and the player of one screen. */
export class PlaybackController {
  private state: PlaybackState = { status: 'stopped' };
  private program: PlaybackProgram | null = null;
  private wavWrite: WavWrite | null = null;
  private writeProgress = 0;
  private activeRequest: RunRequest | null = null;
  private debounceTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly services: PlaybackServices,
    private readonly onStateChange: (state: PlaybackState) => void,
    private readonly onEnd: (reason: PlaybackEndReason) => void,
  ) {}

  /** During playback the new program restarts from its count-in. `null` stops and frees the file. */
  setProgram(program: PlaybackProgram | null): void {
    const isFirstProgram = this.program === null;
    this.program = program;
    this.releasePlayer();
    this.discardFile();
    if (program === null) {
      this.stop();
    } else if (this.state.status !== 'stopped') {
      this.setState({ status: 'starting' });
      this.debounce(() => this.startRun(program));
    } else if (program.preload && isFirstProgram) {
      this.prepareFile(program);
    } else if (program.preload) {
      this.debounce(() => this.prepareFile(program));
    }
  }

  /** Starts from the count-in, also during playback. */
  start(): void {
    if (this.program) {
      this.startRun(this.program);
    }
  }

  stop(): void {
    if (this.state.status === 'stopped') {
      return;
    }
    if (this.state.status === 'preparing') {
      this.discardFile();
    }
    this.releasePlayer();
    this.services.keepAwake.deactivate();
    this.setState({ status: 'stopped' });
  }

  /** Stops and reports `reason`, unless playback is already stopped. */
  end(reason: PlaybackEndReason): void {
    if (this.state.status !== 'stopped') {
      this.stop();
      this.onEnd(reason);
    }
  }

  private async startRun(program: PlaybackProgram): Promise<void> {
    this.releasePlayer();
    const request: RunRequest = {};
    this.activeRequest = request;
    this.services.keepAwake.activate();
    this.setState({ status: 'starting' });
    request.cancelTimers = this.reportProgress();
    const isFileReused = this.wavWrite !== null;
    try {
      const file = await this.prepareFile(program).file;
      if (request !== this.activeRequest) {
        return;
      }
      const player = await file.loadPlayer();
      if (request === this.activeRequest) {
        this.play(program, player, request);
      } else {
        player.release();
      }
    } catch {
      if (request !== this.activeRequest) {
        return;
      }
      this.discardFile();
      if (isFileReused) {
        // The preload failed, or the system has emptied the cache since.
        this.startRun(program);
      } else {
        this.end('failed');
      }
    }
  }

  private play(
    program: PlaybackProgram,
    player: AudioPlayer,
    request: RunRequest,
  ): void {
    const { audioOutput, clock } = this.services;
    const layout = computeAudioLayout(program);
    request.cancelTimers?.();
    request.player = player;
    this.setState({ status: 'starting' });
    if (!program.duringRecording) {
      audioOutput.setPlaybackCategory();
    }
    player.play();
    request.cancelTimers = monitorPlayer(player, clock, getRunEndMs(layout), {
      onStart: audioClock =>
        this.setState({
          status: 'playing',
          run: createPlaybackRun(program.timeline, layout, audioClock, clock),
        }),
      onEnd: outcome =>
        outcome === 'finished' && program.passCount === 'loop'
          ? this.startRun(program)
          : this.end(outcome),
    });
  }

  /** Publishes the `preparing` state until the returned function is called. */
  private reportProgress(): () => void {
    const publishProgress = (): void => {
      timer = setTimeout(publishProgress, PROGRESS_INTERVAL_MS);
      this.setState({ status: 'preparing', progress: this.writeProgress });
    };
    let timer = setTimeout(publishProgress, PREPARING_DELAY_MS);
    return () => clearTimeout(timer);
  }

  private prepareFile(program: PlaybackProgram): WavWrite {
    if (!this.wavWrite) {
      const layout = computeAudioLayout(program);
      this.writeProgress = 0;
      this.wavWrite = writeWavFile(
        this.services.audioOutput,
        encodeAudioProgram(program, layout),
        getFileSampleCount(layout),
        fraction => {
          this.writeProgress = fraction;
        },
      );
    }
    return this.wavWrite;
  }

  private discardFile(): void {
    this.wavWrite?.discard();
    this.wavWrite = null;
  }

  /** Also cancels a pending start or preload. */
  private releasePlayer(): void {
    clearTimeout(this.debounceTimer);
    this.activeRequest?.cancelTimers?.();
    this.activeRequest?.player?.release();
    this.activeRequest = null;
  }

  private debounce(action: () => void): void {
    this.debounceTimer = setTimeout(action, RENDER_DEBOUNCE_MS);
  }

  private setState(state: PlaybackState): void {
    this.state = state;
    this.onStateChange(state);
  }
}
