import OptionGroup from './OptionGroup';

/** An OptionGroup of equal segments whose selection is filled, for tabs, filters and modes. */
export default function SegmentedControl(props) {
  return <OptionGroup selectedVariant="filled" isEqualWidth {...props} />;
}
