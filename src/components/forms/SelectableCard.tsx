import type { PropsWithChildren } from 'react';
import { Pressable } from 'react-native';

interface SelectableCardProps extends PropsWithChildren {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  disabled?: boolean;
  className?: string;
}

export function SelectableCard({
  label,
  isSelected,
  onPress,
  disabled = false,
  className = '',
  children,
}: SelectableCardProps) {
  // The padding makes up for the thicker border, so that selection does not move the content.
  const stateClasses = isSelected
    ? 'border-2 border-primary bg-selected p-[11px]'
    : 'border border-border bg-surface p-3';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`rounded-2xl active:opacity-70 ${stateClasses} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {children}
    </Pressable>
  );
}
