import { Platform } from 'react-native';
import type { LanguageModel } from '../inference/LanguageModel';
import type { LoadContext } from '../inference/llama/LlamaBinding';
import { LlamaLanguageModel } from '../inference/llama/LlamaLanguageModel';
import type { CorePorts } from '../ports/CorePorts';

const IOS_OPTIONS = { use_mmap: true, flash_attn_type: 'auto' } as const;
/** Android runs on the CPU. With mmap, the weights that it repacks would be resident twice. */
const ANDROID_OPTIONS = { use_mmap: false, flash_attn_type: 'off', n_gpu_layers: 0 } as const;

const loadContext: LoadContext = async options => {
  const { initLlama } = await import('llama.rn');
  // Without n_threads, llama.rn derives the thread count from the device's cores.
  return initLlama({ ...options, ...(Platform.OS === 'ios' ? IOS_OPTIONS : ANDROID_OPTIONS) });
};

export function createNativeLanguageModel(ports: CorePorts): LanguageModel {
  return new LlamaLanguageModel({ ...ports, loadContext });
}
