import type { ReactElement } from 'react';
import { ModalWindow } from '../modals/ModalWindow';
import { FullScreenFrame, type FullScreenFrameProps } from './FullScreenFrame';

/** The modal is open for as long as it is mounted. */
export function FullScreenModal(props: FullScreenFrameProps): ReactElement {
  return (
    <ModalWindow isOpaque title={props.title} onRequestClose={props.onClose}>
      <FullScreenFrame {...props} />
    </ModalWindow>
  );
}
