export { default as BODY_ASSET_ID } from '../../assets/models/body.glb';
