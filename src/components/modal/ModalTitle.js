import { useRef } from 'react';
import { useServices } from '../../state/ServicesContext';
import Text from '../Text';

/** The heading of a modal, which takes the screen reader's focus as it appears. */
function ModalTitle(textProps) {
  const { focusScreenReader } = useServices();
  const titleRef = useRef(null);
  return (
    <Text
      ref={titleRef}
      role="heading"
      variant="title"
      onLayout={() => focusScreenReader(titleRef.current)}
      {...textProps}
    />
  );
}

export default ModalTitle;
