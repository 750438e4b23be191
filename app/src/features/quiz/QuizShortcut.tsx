export function QuizShortcut(): null {
  return null;
}
