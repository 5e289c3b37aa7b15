import range from 'lodash/range';

const WIDTH = 32;
const ALIGNMENT_BYTES = 32;
const GGUF_VERSION = 3;
const VALUE_TYPES = { uint32: 4, int32: 5, float32: 6, bool: 7, string: 8, array: 9 };
const FLOAT32_TENSOR_TYPE = 0;
const TOKEN_TYPES = { normal: 1, unknown: 2, control: 3, byte: 6 };

/** ChatML, with a note that shows whether the reasoning switch arrived. */
const CHAT_TEMPLATE =
  '{% for message in messages %}<|im_start|>{{ message.role }}\n{{ message.content }}<|im_end|>\n{% endfor %}' +
  '{% if enable_thinking is false and thinking is false %}(reasoning off){% endif %}' +
  '{% if add_generation_prompt %}<|im_start|>assistant\n{% endif %}';

const TOKENS = [
  { text: '<unk>', type: TOKEN_TYPES.unknown },
  ...['<|im_start|>', '<|im_end|>'].map(text => ({ text, type: TOKEN_TYPES.control })),
  ...range(256).map(byte => ({
    text: `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`,
    type: TOKEN_TYPES.byte,
  })),
  // The tokenizer writes a space as U+2581.
  ...['▁', ...range(33, 127).map(code => String.fromCharCode(code))].map(text => ({
    text,
    type: TOKEN_TYPES.normal,
  })),
];

const TENSOR_SHAPES = {
  token_embd: [WIDTH, TOKENS.length],
  output_norm: [WIDTH],
  output: [WIDTH, TOKENS.length],
  'blk.0.attn_norm': [WIDTH],
  'blk.0.ffn_norm': [WIDTH],
  ...Object.fromEntries(
    ['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'].map(name => [
      `blk.0.${name}`,
      [WIDTH, WIDTH],
    ]),
  ),
};

const encodeUint64 = (value: number) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);

const ENCODERS = {
  uint32: value => Buffer.from(Uint32Array.of(value).buffer),
  int32: value => Buffer.from(Int32Array.of(value).buffer),
  float32: value => Buffer.from(Float32Array.of(value).buffer),
  bool: value => Buffer.of(Number(value)),
  string: value => Buffer.concat([encodeUint64(Buffer.byteLength(value)), Buffer.from(value)]),
};

const METADATA = [
  ['general.architecture', 'string', 'llama'],
  ['llama.context_length', 'uint32', 16_384],
  ['llama.embedding_length', 'uint32', WIDTH],
  ['llama.feed_forward_length', 'uint32', WIDTH],
  ['llama.block_count', 'uint32', 1],
  ['llama.attention.head_count', 'uint32', 1],
  ['llama.attention.layer_norm_rms_epsilon', 'float32', 1e-5],
  ['tokenizer.ggml.model', 'string', 'llama'],
  ['tokenizer.ggml.tokens', 'string', TOKENS.map(({ text }) => text)],
  ['tokenizer.ggml.token_type', 'int32', TOKENS.map(({ type }) => type)],
  ['tokenizer.ggml.eos_token_id', 'uint32', 2],
  ['tokenizer.ggml.add_bos_token', 'bool', false],
  // With a space prefix, the server refuses every JSON schema.
  ['tokenizer.ggml.add_space_prefix', 'bool', false],
  ['tokenizer.chat_template', 'string', CHAT_TEMPLATE],
];

function encodeMetadataEntry([key, type, value]): Buffer[] {
  const typeCode = ENCODERS.uint32(VALUE_TYPES[type]);
  const body = Array.isArray(value)
    ? [
        ENCODERS.uint32(VALUE_TYPES.array),
        typeCode,
        encodeUint64(value.length),
        ...value.map(ENCODERS[type]),
      ]
    : [typeCode, ENCODERS[type](value)];
  return [ENCODERS.string(key), ...body];
}

function countWeights(shape: number[]): number {
  return shape.reduce((product, size) => product * size);
}

/** Raw bytes would form invalid UTF-8, which the server rejects. Closers keep a JSON reply short. */
function getTokenBias({ text, type }): number {
  if (type !== TOKEN_TYPES.normal) {
    return -5;
  }
  return ['"', ']'].includes(text) ? 0.2 : 0;
}

/** The first component of every embedding is constant, so the first output weight is a token's bias. */
function generateWeights(tensorName: string, shape: number[]): Buffer {
  const weights = Float32Array.from({ length: countWeights(shape) }, (_value, index) => {
    const isFirstComponent = index % WIDTH === 0;
    if (tensorName.endsWith('norm') || (tensorName === 'token_embd' && isFirstComponent)) {
      return 1;
    }
    return tensorName === 'output' && isFirstComponent
      ? getTokenBias(TOKENS[index / WIDTH])
      : 0.02 * Math.sin(index ** 2);
  });
  return Buffer.from(weights.buffer);
}

/** Returns a GGUF file of a one-block model with fixed pseudo-random weights. Its words are noise. */
export function generateModel(): Buffer {
  let weightCount = 0;
  const tensorDescriptions = Object.entries(TENSOR_SHAPES).flatMap(([name, shape]) => {
    // Each size is a multiple of WIDTH, so every offset is aligned.
    const byteOffset = weightCount * Float32Array.BYTES_PER_ELEMENT;
    weightCount += countWeights(shape);
    return [
      ENCODERS.string(`${name}.weight`),
      ENCODERS.uint32(shape.length),
      ...shape.map(encodeUint64),
      ENCODERS.uint32(FLOAT32_TENSOR_TYPE),
      encodeUint64(byteOffset),
    ];
  });
  const header = Buffer.concat([
    Buffer.from('GGUF'),
    ENCODERS.uint32(GGUF_VERSION),
    encodeUint64(Object.keys(TENSOR_SHAPES).length),
    encodeUint64(METADATA.length),
    ...METADATA.flatMap(encodeMetadataEntry),
    ...tensorDescriptions,
  ]);
  const paddedLength = Math.ceil(header.length / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
  const weights = Object.entries(TENSOR_SHAPES).map(([name, shape]) =>
    generateWeights(name, shape),
  );
  return Buffer.concat([Buffer.concat([header], paddedLength), ...weights]);
}
