import type { ComponentProps, ReactNode } from 'react';
import type { Role } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

type Props = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & {
  role: Role;
  label: string;
  children?: ReactNode;
};

/** The base of every control. It shows the pressed state, and requires a role and a label. */
export function Touchable({ label, children, ...props }: Props) {
  return (
    <TouchableRipple aria-label={label} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
