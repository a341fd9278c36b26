function renderComment(node, context) {
  context.addMark(node, 'md-comment');
  return false;
}

export const commentRenderers = {
  Comment: renderComment,
  CommentBlock: renderComment,
  PercentComment: renderComment,
  PercentCommentBlock: renderComment,
};
