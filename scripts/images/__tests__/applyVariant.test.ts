import { applyVariant } from '../applyVariant';

describe('applyVariant', () => {
  it('replaces every occurrence of a placeholder', () => {
    expect(applyVariant('<g fill="{{color}}" stroke="{{color}}"/>', { color: '#2E7D32' })).toBe(
      '<g fill="#2E7D32" stroke="#2E7D32"/>',
    );
  });

  it('throws when a placeholder has no value', () => {
    expect(() => applyVariant('<g fill="{{color}}"/>', {})).toThrow('values must define {{color}}, received {}');
  });
});
