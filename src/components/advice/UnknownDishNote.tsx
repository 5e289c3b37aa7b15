import { IconNote } from '../common/IconNote';

export function UnknownDishNote() {
  return (
    <IconNote
      icon="help-circle-outline"
      text="We don’t know that dish. Try its main ingredient or its sauce, such as lamb or tomato."
    />
  );
}
