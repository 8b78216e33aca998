const SELECT_STYLE = {
  height: 216,
  margin: '0 16px 12px',
  border: 0,
  outline: 0,
  background: 'none',
  fontSize: 18,
  textAlign: 'center',
};

export default function OptionPicker({
  label,
  isOpen,
  options,
  value,
  onChange,
}) {
  return (
    isOpen && (
      <select
        size={8}
        aria-label={label}
        value={value}
        onChange={event => onChange(event.target.value)}
        style={SELECT_STYLE}>
        {options.map(option => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    )
  );
}
