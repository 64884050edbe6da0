import Icon from './base/Icon';
import Row from './base/Row';

/** The last row of a group, which adds to it. */
export default function AddRow(props) {
  return <Row leading={<Icon name="add-circle-outline" tone="primary" />} {...props} />;
}
