import assert from 'node:assert/strict';
import {test} from 'node:test';
import {buildSpeech} from './support/audioBuilders.js';
import {sendJson} from './support/mockHttpServer.js';
import {
  buildWav,
  handleProviderRequest,
  startMockProvider,
} from './support/mockProvider.js';

const OPTIONS = {sessionId: 'session-1', signal: new AbortController().signal};
const UTTERANCE = {pcm: buildSpeech(0.25, 8000, 44100), sampleRate: 44100};
const SENTENCE = {text: 'Hello.', voice: 'female'};

async function synthesizeFrom(context, wav) {
  const {speechModel} = await startMockProvider(context, (request, response) =>
    response.end(wav),
  );
  return speechModel.synthesizeSpeech(SENTENCE, OPTIONS);
}

test('transcription uploads a multipart WAV at the rate it was recorded', async context => {
  const {speechModel, requests} = await startMockProvider(context);

  const text = await speechModel.transcribeSpeech(UTTERANCE, OPTIONS);

  const [{body, headers}] = requests;
  const {file, ...fields} = Object.fromEntries(
    await new Response(body, {headers}).formData(),
  );
  const wav = Buffer.from(await file.arrayBuffer());
  assert.equal(text, 'We can start with two countries.');
  assert.deepEqual(fields, {
    model: 'transcription-model',
    language: 'en',
    response_format: 'json',
  });
  assert.deepEqual([file.name, file.type], ['utterance.wav', 'audio/wav']);
  assert.equal(wav.readUInt32LE(24), 44100);
  assert.ok(wav.subarray(44).equals(UTTERANCE.pcm));
});

for (const [text, expectedText] of [
  [' [BLANK_AUDIO]', ''],
  ['...', ''],
  ['Yes [coughs] I agree.', 'Yes I agree.'],
]) {
  test(`the transcript "${text}" becomes "${expectedText}"`, async context => {
    const {speechModel} = await startMockProvider(
      context,
      (request, response) => sendJson(response, 200, {text}),
    );

    assert.equal(
      await speechModel.transcribeSpeech(UTTERANCE, OPTIONS),
      expectedText,
    );
  });
}

test("speech requests WAV in the character's configured voice", async context => {
  const {speechModel, requests} = await startMockProvider(context);

  const clip = await speechModel.synthesizeSpeech(SENTENCE, OPTIONS);

  assert.deepEqual(JSON.parse(requests[0].body), {
    model: 'speech-model',
    input: 'Hello.',
    voice: 'voice-f',
    response_format: 'wav',
  });
  assert.deepEqual(clip, {
    audio: buildWav(),
    mimeType: 'audio/wav',
    durationMs: 500,
  });
});

for (const declaredSize of [0, 0xffffffff]) {
  test(`WAV lengths of ${declaredSize} are corrected`, async context => {
    const wav = buildWav();
    wav.writeUInt32LE(declaredSize, 4);
    wav.writeUInt32LE(declaredSize, 40);

    const {audio} = await synthesizeFrom(context, wav);

    assert.ok(audio.equals(buildWav()));
  });
}

test("a clip's duration follows its own rate and skips metadata chunks", async context => {
  const wav = buildWav(1.5);
  wav.writeUInt32LE(24000, 24);
  wav.writeUInt32LE(48000, 28);
  const paddedListChunk = Buffer.from('LIST\x03\0\0\0abc\0', 'latin1');

  const {durationMs} = await synthesizeFrom(
    context,
    Buffer.concat([wav.subarray(0, 36), paddedListChunk, wav.subarray(36)]),
  );

  assert.equal(durationMs, 1000);
});

test('consecutive requests share one connection', async context => {
  const sockets = new Set();
  const {speechModel} = await startMockProvider(
    context,
    (request, response) => {
      sockets.add(response.socket);
      handleProviderRequest(request, response);
    },
  );

  await speechModel.transcribeSpeech(UTTERANCE, OPTIONS);
  await speechModel.synthesizeSpeech(SENTENCE, OPTIONS);

  assert.equal(sockets.size, 1);
});

const OPERATIONS = [
  ['transcribeSpeech', UTTERANCE],
  ['synthesizeSpeech', SENTENCE],
];

for (const [methodName, input] of OPERATIONS) {
  test(`${methodName} is resent once when the connection closes before a response`, async context => {
    const {speechModel, requests} = await startMockProvider(
      context,
      (request, response) =>
        requests.length === 1
          ? response.destroy()
          : handleProviderRequest(request, response),
    );

    await speechModel[methodName](input, OPTIONS);

    assert.equal(requests.length, 2);
    assert.equal(requests[1].body.length, requests[0].body.length);
  });
}

const FAILURES = [
  ['status 429', response => sendJson(response, 429, {}), /status 429/],
  ['status 500', response => sendJson(response, 500, {}), /status 500/],
  [
    'a redirect',
    response => response.writeHead(307, {location: '/v1/other'}).end(),
    /status 307/,
  ],
  ['invalid JSON', response => response.end('{"text": '), /no text|not WAV/],
  [
    'a truncated WAV header',
    response => response.end(buildWav().subarray(0, 30)),
    /no text|not WAV/,
  ],
  [
    'a cut connection',
    response => response.write(buildWav(), () => response.destroy()),
    /failed/,
  ],
  ['a timeout', () => {}, /timed out/, 100],
];

for (const [methodName, input] of OPERATIONS) {
  for (const [description, sendResponse, message, timeoutMs] of FAILURES) {
    test(`${methodName} fails on ${description}`, async context => {
      const {speechModel} = await startMockProvider(
        context,
        (request, response) => sendResponse(response),
        timeoutMs,
      );

      await assert.rejects(speechModel[methodName](input, OPTIONS), {
        code: 'model_unavailable',
        message,
      });
    });
  }
}
