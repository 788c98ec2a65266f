/** Works each answer out when it is first asked for, and keeps it. */
export function remember<Answer, Key = void>(
  workOut: (key: Key) => Answer
): (key: Key) => Answer {
  const answers = new Map<Key, Answer>();
  return (key) => {
    const answer = answers.get(key) ?? workOut(key);
    answers.set(key, answer);
    return answer;
  };
}
