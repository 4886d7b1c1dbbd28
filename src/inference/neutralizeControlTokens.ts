/** The control tokens of the Qwen, Phi, Llama, Gemma and Mistral chat templates. */
const CONTROL_TOKEN_PATTERN =
  /<[|｜]|[|｜]>|<\/?(?:s|bos|eos|pad|unk|think|tool_call|tool_response|(?:start|end)_of_\w+)>|\[\/?(?:INST|SYSTEM_PROMPT|THINK|TOOL_\w+|AVAILABLE_TOOLS)\]/g;

/**
 * Inserts a space into each control token, such as `<|im_end|>`. llama.cpp parses control tokens
 * anywhere in a prompt, so text could otherwise end its own turn and start a system turn.
 */
export function neutralizeControlTokens(text: string): string {
  const neutralText = text.replace(
    CONTROL_TOKEN_PATTERN,
    token => `${token.slice(0, 1)} ${token.slice(1)}`,
  );
  // Matches can overlap, as in `<|>`.
  return neutralText === text ? text : neutralizeControlTokens(neutralText);
}
