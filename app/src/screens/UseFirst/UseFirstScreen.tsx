export function UseFirstScreen(): null {
  return null;
}
