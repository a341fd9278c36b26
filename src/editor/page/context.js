import {Facet} from '@codemirror/state';

// {documentId, host}: the document that a state holds, and the channel through
// which its extensions send messages and requests.
export const documentContext = Facet.define({combine: values => values[0]});
