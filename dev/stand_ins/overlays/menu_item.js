import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

function getTrailingIcon(action, isParent) {
  if (isParent) {
    return ChevronDown;
  }
  return action.subactions?.length ? ChevronRight : null;
}

export default function MenuItem({
  action,
  hasStateColumn,
  isActive,
  isParent,
  onPress,
}) {
  const {title, state, subactions, attributes = {}} = action;
  const TrailingIcon = getTrailingIcon(action, isParent);
  const actionStyle = attributes.destructive ? 'destructive' : 'default';

  return (
    <button
      role="menuitem"
      aria-label={title}
      aria-current={state === 'on'}
      aria-expanded={subactions?.length ? isParent : undefined}
      data-active={isActive}
      data-style={isParent ? 'parent' : actionStyle}
      disabled={attributes.disabled}
      tabIndex={-1}
      onClick={onPress}>
      {hasStateColumn && (
        <span className="system-menu-state">
          {state === 'on' && <Check size={16} strokeWidth={2.6} />}
        </span>
      )}
      <span className="system-menu-label">{title}</span>
      {TrailingIcon && <TrailingIcon size={19} strokeWidth={1.8} />}
    </button>
  );
}
