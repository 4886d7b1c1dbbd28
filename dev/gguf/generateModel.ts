import { createCipheriv, createHash } from 'node:crypto';
import { createTokenizerMetadata, getTextTokens } from './createTokenizerMetadata';
import { type Tensor, writeGguf } from './writeGguf';

export const MODEL_SHAPES = {
  /** Not smaller: a very fast completion can leave a llama.node 1.7 context busy for good. */
  small: {
    layerCount: 4,
    embeddingLength: 256,
    feedForwardLength: 1024,
    headCount: 4,
    keyValueHeadCount: 2,
    headLength: 32,
    vocabularySize: 8192,
  },
  'qwen3-4b': {
    layerCount: 36,
    embeddingLength: 2560,
    feedForwardLength: 9728,
    headCount: 32,
    keyValueHeadCount: 8,
    headLength: 128,
    vocabularySize: 151_936,
  },
};

type ModelShape = typeof MODEL_SHAPES.small;

const F32_TYPE_ID = 0;
/** A Q4_0 block is a float16 scale followed by 32 weights of four bits. */
const Q4_0 = { typeId: 2, blockLength: 32, blockByteCount: 18 };
/** 2^-6 as float16. Random scales would include NaN. */
const BLOCK_SCALE_BITS = 0x2400;
/** The scale keeps a random sign, because the four-bit weights, -8 to 7, do not average zero. */
const FLOAT16_SIGN_BIT = 0x8000;

/** Writes a Qwen3 model with seeded random weights. It runs like a real one and writes nonsense. */
export function generateModel(path: string, shape: ModelShape): void {
  const metadata = {
    'general.architecture': 'qwen3',
    'qwen3.context_length': 32_768,
    'qwen3.block_count': shape.layerCount,
    'qwen3.embedding_length': shape.embeddingLength,
    'qwen3.feed_forward_length': shape.feedForwardLength,
    'qwen3.attention.head_count': shape.headCount,
    'qwen3.attention.head_count_kv': shape.keyValueHeadCount,
    'qwen3.attention.key_length': shape.headLength,
    'qwen3.attention.value_length': shape.headLength,
    'qwen3.attention.layer_norm_rms_epsilon': { float32: 1e-6 },
    'qwen3.rope.freq_base': { float32: 1e6 },
    ...createTokenizerMetadata(shape.vocabularySize),
  };
  writeGguf(path, metadata, [
    createMatrix('token_embd', shape.embeddingLength, shape.vocabularySize),
    createNorm('output_norm', shape.embeddingLength),
    createOutputMatrix(shape),
    ...Array.from({ length: shape.layerCount }, (_, index) => createLayer(index, shape)).flat(),
  ]);
}

function createLayer(layerIndex: number, shape: ModelShape): Tensor[] {
  const { embeddingLength, feedForwardLength, headLength } = shape;
  const queryLength = shape.headCount * headLength;
  const keyLength = shape.keyValueHeadCount * headLength;
  const prefix = `blk.${layerIndex}`;
  return [
    createNorm(`${prefix}.attn_norm`, embeddingLength),
    createNorm(`${prefix}.ffn_norm`, embeddingLength),
    createNorm(`${prefix}.attn_q_norm`, headLength),
    createNorm(`${prefix}.attn_k_norm`, headLength),
    createMatrix(`${prefix}.attn_q`, embeddingLength, queryLength),
    createMatrix(`${prefix}.attn_k`, embeddingLength, keyLength),
    createMatrix(`${prefix}.attn_v`, embeddingLength, keyLength),
    createMatrix(`${prefix}.attn_output`, queryLength, embeddingLength),
    createMatrix(`${prefix}.ffn_gate`, embeddingLength, feedForwardLength),
    createMatrix(`${prefix}.ffn_up`, embeddingLength, feedForwardLength),
    createMatrix(`${prefix}.ffn_down`, feedForwardLength, embeddingLength),
  ];
}

function createNorm(name: string, length: number): Tensor {
  return {
    name: `${name}.weight`,
    dimensions: [length],
    typeId: F32_TYPE_ID,
    byteCount: length * Float32Array.BYTES_PER_ELEMENT,
    createData: () => new Uint8Array(new Float32Array(length).fill(1).buffer),
  };
}

function createMatrix(name: string, columnCount: number, rowCount: number): Tensor {
  const byteCount = ((columnCount * rowCount) / Q4_0.blockLength) * Q4_0.blockByteCount;
  return {
    name: `${name}.weight`,
    dimensions: [columnCount, rowCount],
    typeId: Q4_0.typeId,
    byteCount,
    createData() {
      const data = createSeededBytes(name, byteCount);
      for (let offset = 0; offset < byteCount; offset += Q4_0.blockByteCount) {
        data.writeUInt16LE(
          BLOCK_SCALE_BITS | (data.readUInt16LE(offset) & FLOAT16_SIGN_BIT),
          offset,
        );
      }
      return data;
    },
  };
}

/** Zeroes the rows of all but printable ASCII tokens, so greedy output is valid and never ends. */
function createOutputMatrix({ embeddingLength, vocabularySize }: ModelShape): Tensor {
  const matrix = createMatrix('output', embeddingLength, vocabularySize);
  const rowByteCount = matrix.byteCount / vocabularySize;
  return {
    ...matrix,
    createData() {
      const data = matrix.createData();
      const textTokens = getTextTokens(vocabularySize);
      for (let tokenId = 0; tokenId < vocabularySize; tokenId += 1) {
        const isPrintable = /^[ -~]+$/.test(textTokens[tokenId] ?? '');
        if (!isPrintable) data.fill(0, tokenId * rowByteCount, (tokenId + 1) * rowByteCount);
      }
      return data;
    },
  };
}

/** Returns an AES-CTR key stream, which is reproducible and fast enough for gigabytes. */
function createSeededBytes(seed: string, byteCount: number): Buffer {
  const key = createHash('sha256').update(seed).digest();
  return createCipheriv('aes-256-ctr', key, Buffer.alloc(16)).update(Buffer.alloc(byteCount));
}
