// Every option is explicit, because the defaults of llama.rn and llama.node differ.

export const CONTEXT_OPTIONS = {
  n_batch: 512,
  n_ubatch: 512,
  n_parallel: 1,
  cache_type_k: 'f16',
  cache_type_v: 'f16',
  use_mlock: false,
  // Shifting would silently drop the start of the prompt, including the instructions.
  ctx_shift: false,
  // Otherwise a sliding-window model loses content when the cache is rolled back past its window.
  swa_full: true,
} as const;

/**
 * llama.rn keeps the previous call's value for an omitted option. Do not add `logit_bias` or
 * `ignore_eos` before llama.rn 0.13: both write past the end of a vector.
 */
export const SAMPLER_OPTIONS = {
  top_k: 20,
  top_p: 0.8,
  min_p: 0,
  mirostat: 0,
  xtc_probability: 0,
  // Penalties are off, because they would alter repeated article numbers and amounts.
  penalty_repeat: 1,
  penalty_freq: 0,
  penalty_present: 0,
  dry_multiplier: 0,
} as const;

export const CHAT_TEMPLATE_OPTIONS = { jinja: true, enable_thinking: false } as const;
