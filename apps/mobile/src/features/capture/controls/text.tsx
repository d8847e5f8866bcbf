import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, TextInput, type TextInputProps, type TextProps, View } from 'react-native';
import { type Colors, layout, MONO, useColors } from './theme';

const styles = StyleSheet.create({
  title: { fontSize: 21, fontWeight: '700' },
  label: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17 },
  small: { fontSize: 15 },
  mono: { fontSize: 17, fontFamily: MONO },
  input: { minHeight: 56, minWidth: 0, padding: 12, fontSize: 19 },
  notice: { padding: 12, borderRadius: 4, gap: 8 },
});

type Props = TextProps & { kind?: 'title' | 'label' | 'body' | 'small' | 'mono'; color?: keyof Colors };

export function Text({ kind = 'body', color = 'text', style, ...props }: Props): ReactNode {
  return <NativeText {...props} style={[styles[kind], { color: useColors()[color] }, style]} />;
}

export function Input({ style, ...props }: TextInputProps): ReactNode {
  const { ink, quiet, sheet } = useColors();
  return (
    <TextInput
      placeholderTextColor={quiet}
      {...props}
      style={[layout.box, styles.input, { color: ink, borderColor: quiet, backgroundColor: sheet }, style]}
    />
  );
}

type NoticeProps = {
  tone?: 'ink' | 'warning' | 'danger';
  icon?: LucideIcon;
  title?: string;
  text: string;
  children?: ReactNode;
};

export function Notice({ tone = 'ink', icon: Icon, title, text, children }: NoticeProps): ReactNode {
  const colors = useColors();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors[tone === 'ink' ? 'wash' : (`${tone}Fill` as const)] }]}
    >
      <View style={layout.row}>
        {Icon && <Icon color={colors[tone]} size={20} />}
        <View style={layout.fill}>
          {title && (
            <Text kind="label" color={tone}>
              {title}
            </Text>
          )}
          <Text color={tone}>{text}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}
