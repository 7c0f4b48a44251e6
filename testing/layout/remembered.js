/** Keeps every answer of a pure function whose arguments are plain data. */
export function remembered(compute) {
  const answers = new Map();
  return (...values) => {
    const key = JSON.stringify(values);
    if (!answers.has(key)) answers.set(key, compute(...values));
    return answers.get(key);
  };
}
